version: '2'
run:
  build-tags: [faults]
linters:
  default: standard
  enable: [bodyclose, errorlint, nilerr, revive, rowserrcheck, testifylint, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
