// The browser preview: the phone's screens on react-native-web, with the fakes of dev/previewEntry.js.
const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');
const {handlePrintRequest} = require('../dev/handlePrintRequest');

const ROOT_DIRECTORY = path.join(__dirname, '..');

// Libraries that publish JSX, or worklets that Babel must compile.
const COMPILED_LIBRARIES =
  /node_modules[\\/]react-native-(gesture-handler|keyboard-controller|reanimated|worklets|zoom-toolkit)[\\/]lib[\\/]/;

// ES modules that also call require().
const MIXED_MODULES = [/material-design-icons[\\/]/, /react-native-reanimated[\\/].*webUtils\.web\.js$/];

module.exports = (env, {mode = 'development'}) => ({
  mode,
  context: ROOT_DIRECTORY,
  entry: './dev/previewEntry.js',
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  devtool: mode === 'development' && 'cheap-module-source-map',
  optimization: {minimize: false, concatenateModules: false},
  performance: false,
  stats: 'errors-warnings',
  // Paper also tries the icon packages that are not installed.
  ignoreWarnings: [{module: /react-native-paper.*MaterialCommunityIcon/}],
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    rules: [
      {test: /\.js$/, resolve: {fullySpecified: false}},
      {test: /\.js$/, include: MIXED_MODULES, type: 'javascript/auto'},
      {
        test: /\.js$/,
        include: [path.join(ROOT_DIRECTORY, 'js'), path.join(ROOT_DIRECTORY, 'dev'), COMPILED_LIBRARIES],
        loader: 'babel-loader',
        options: {
          cacheDirectory: true,
          configFile: false,
          presets: [['module:@react-native/babel-preset', {disableImportExportTransform: true}]],
          plugins: ['react-native-worklets/plugin'],
        },
      },
      {test: /\.(jpg|png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: path.join(__dirname, 'index.html')}),
    new DefinePlugin({__DEV__: mode === 'development', 'process.env.JEST_WORKER_ID': 'undefined'}),
  ],
  devServer: {
    host: 'localhost',
    port: process.env.PREVIEW_PORT,
    static: false,
    compress: false,
    proxy: [{context: ['/api'], target: `http://127.0.0.1:${process.env.PORT}`, pathRewrite: {'^/api': ''}, ws: true}],
    setupMiddlewares: middlewares => [...middlewares, {name: 'print', path: '/print', middleware: handlePrintRequest}],
  },
});
