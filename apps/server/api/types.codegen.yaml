package: api
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
  disable-required-readonly-as-pointer: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
