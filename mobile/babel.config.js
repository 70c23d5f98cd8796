module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import() without Node's experimental module support.
  plugins: api.env('test') ? [require.resolve('./test/support/importAsRequire')] : [],
});
