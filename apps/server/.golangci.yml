version: '2'
linters:
  default: standard
  enable: [bodyclose, errorlint, nilerr, revive, rowserrcheck, testifylint, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
