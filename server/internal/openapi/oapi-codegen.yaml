package: openapi
output: openapi.gen.go
generate:
  models: true
  chi-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
