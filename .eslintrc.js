const TEST_AND_STORY_FILES = ['**/__tests__/**', '**/*.stories.tsx'];

/** Forbids imports from the `sources` directories into the `targets` directories of src/. */
function forbidImports(targets, sources) {
  return { target: targets.map(name => `src/${name}`), from: sources.map(name => `src/${name}`) };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'src/api/generated.ts'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
  },
  rules: { curly: 'error', 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['jest.setup.js'], env: { jest: true } },
    {
      files: ['src/**'],
      excludedFiles: TEST_AND_STORY_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: 'src', from: 'dev' },
              { target: 'src/domain', from: 'src', except: ['./domain'] },
              forbidImports(['features'], ['navigation']),
              forbidImports(
                ['api', 'components', 'hooks', 'services', 'store', 'theme', 'types', 'utils'],
                ['features', 'navigation'],
              ),
              forbidImports(
                ['api', 'components', 'features', 'hooks', 'navigation', 'store'],
                ['services/native'],
              ),
              ...require('node:fs')
                .readdirSync(`${__dirname}/src/features`)
                .map(feature => ({
                  target: [`src/features/!(${feature})/**`, 'src/navigation/**'],
                  from: `src/features/${feature}`,
                  except: ['./index.ts'],
                })),
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            message: 'Import each icon from lucide-react-native/icons/<name>.',
          },
        ],
      },
    },
  ],
};
