// Package records holds the types and rules that the other packages share: accounts, records, the merge rule, the
// limits and the coded error. It performs no I/O.
package records

//go:generate go run ../../tools/generatelimits -specification ../../openapi.yaml -output limits.gen.go
