version: '2'

run:
  build-tags: [conformance, load]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - revive
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: sunslate.app/server/dev
              desc: production code must not import development fakes
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
