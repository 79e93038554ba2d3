import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['{common,gateway,agent,cli}/src/**/*.ts', 'scripts/**/*.ts', 'phone/**/*.{ts,tsx}'];
const PHONE_TESTS = ['phone/test/**', 'phone/__mocks__/**'];

/** Holds one of the import directions in docs/development/architecture.md. */
function forbidImports(files, ...patterns) {
    return { files, ignores: PHONE_TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const otherFolders = {
    regex: '^(\\.\\./)+(common|gateway|agent|cli|phone|e2e|bench)/',
    message: 'Import packages by name.',
};
const otherPackages = { regex: '^@nfa/(?!common)', message: 'Only the command joins packages other than common.' };
const serverCode = { regex: '^node:|(^@nfa/common|\\.)/server/', message: 'This code also runs on the phone.' };
const screens = {
    regex: '/(screens|navigation)/',
    allowTypeImports: true,
    message: 'Only navigation imports screens.',
};
const views = { regex: '/(components|hooks)/', message: 'Services and platform code know nothing of views.' };
const services = { regex: '/services/', message: 'Platform code knows nothing of services.' };
const phoneLibraries = { regex: '^@?(react|expo)', message: 'Services reach the phone through lib/platform.' };
const inPhone = [otherFolders, otherPackages, serverCode];

export default defineConfig(
    globalIgnores(['**/dist', '.tools', '**/.expo', '**/test-results', 'phone/{android,ios}', 'phone/expo-env.d.ts']),
    { files: ['**/*.{js,mjs,ts,tsx}'], extends: [js.configs.recommended] },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: { console: 'readonly', process: 'readonly' } } },
    {
        files: ['phone/**/*.{js,ts,tsx}'],
        extends: [expo],
        // tsc checks imports, and these rules parse every imported package to do it again.
        rules: Object.fromEntries(
            [
                'no-unresolved',
                'namespace',
                'default',
                'export',
                'no-named-as-default',
                'no-named-as-default-member',
            ].map((rule) => [`import/${rule}`, 'off']),
        ),
    },
    { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
    {
        files: SOURCE,
        ignores: PHONE_TESTS,
        extends: [typescript.configs.recommendedTypeCheckedOnly],
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            eqeqeq: 'error',
            'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        },
    },
    // Jest loads a fresh copy of a module, as a cold start does, only through require.
    { files: PHONE_TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },

    forbidImports(['cli/src/**'], otherFolders),
    forbidImports(['{gateway,agent}/src/**', 'common/src/server/**'], otherFolders, otherPackages),
    forbidImports(['common/src/*.ts', 'common/src/{rules,schemas}/**', 'phone/**'], ...inPhone),
    forbidImports(['phone/{components,hooks,constants}/**'], ...inPhone, screens),
    forbidImports(['phone/lib/**'], ...inPhone, screens, views),
    forbidImports(['phone/lib/services/**'], ...inPhone, screens, views, phoneLibraries),
    forbidImports(['phone/lib/platform/**'], ...inPhone, screens, views, services),
);
