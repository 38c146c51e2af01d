package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// Apple's root also issues certificates to developers. Only these extensions identify the App Store's own chain.
var (
	appStoreLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appStoreIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// appStorePayload holds the fields that are read from a signed transaction or a signed renewal info. Dates are Unix
// milliseconds.
type appStorePayload struct {
	jwt.RegisteredClaims

	OriginalTransactionID  string `json:"originalTransactionId"`
	BundleID               string `json:"bundleId"`
	ProductID              string `json:"productId"`
	Environment            string `json:"environment"`
	AppAccountToken        string `json:"appAccountToken"`
	SignedDate             int64  `json:"signedDate"`
	ExpiresDate            int64  `json:"expiresDate"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

// verifyAppStoreJWS returns the payload of a JWS whose x5c chain was valid under roots at its signedDate.
func verifyAppStoreJWS(jws string, roots *x509.CertPool) (appStorePayload, error) {
	var payload appStorePayload
	getSigningKey := func(token *jwt.Token) (any, error) {
		leaf, err := verifyCertificateChain(token.Header["x5c"], roots, time.UnixMilli(payload.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	if _, err := jwt.ParseWithClaims(jws, &payload, getSigningKey, jwt.WithValidMethods([]string{"ES256"})); err != nil {
		return appStorePayload{}, fmt.Errorf("verify JWS: %w", err)
	}
	return payload, nil
}

// verifyCertificateChain returns the leaf. The third certificate is ignored, because the sender chooses it.
func verifyCertificateChain(x5cHeader any, roots *x509.CertPool, signedAt time.Time) (*x509.Certificate, error) {
	entries, ok := x5cHeader.([]any)
	if !ok || len(entries) != 3 {
		return nil, errors.New("x5c must hold 3 certificates")
	}
	leaf, err := parseCertificate(entries[0], appStoreLeafOID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(entries[1], appStoreIntermediateOID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return nil, fmt.Errorf("leaf certificate is not issued by the intermediate: %w", err)
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err = leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify certificate chain: %w", err)
	}
	return leaf, nil
}

func parseCertificate(x5cEntry any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, ok := x5cEntry.(string)
	if !ok {
		return nil, errors.New("x5c entry must be a string")
	}
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, fmt.Errorf("decode base64: %w", err)
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, fmt.Errorf("parse DER: %w", err)
	}
	hasRequiredOID := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }
	if !slices.ContainsFunc(certificate.Extensions, hasRequiredOID) {
		return nil, fmt.Errorf("extension %s is missing", requiredOID)
	}
	return certificate, nil
}
