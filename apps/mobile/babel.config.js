module.exports = function configureBabel(api) {
  return {
    presets: ['babel-preset-expo'],
    plugins: api.env('test') ? ['./test/requireContextPlugin.js'] : [],
  };
};
