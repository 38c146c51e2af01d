package records

import "crypto/sha256"

// HashToken returns the form in which a random token is stored, so that a copy of the database grants no access.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
