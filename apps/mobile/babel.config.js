/** These set things up by being imported. */
const EAGER = ['expo', 'expo-asset', 'expo-task-manager'];

module.exports = {
  // In a browser, a module runs when it is first used and not when the app starts.
  presets: [['babel-preset-expo', { web: { lazyImports: (name) => !EAGER.includes(name) } }]],
};
