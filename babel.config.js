// A component or hook that the React Compiler cannot compile fails the build, instead of being skipped.
module.exports = { presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]] }
