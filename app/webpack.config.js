const path = require('node:path');
const CompressionPlugin = require('compression-webpack-plugin');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const here = file => path.resolve(__dirname, file);

// These ship JSX, Flow or worklets that a browser cannot run as they are.
const UNCOMPILED =
  /node_modules[\\/](@gorhom|react-native-(css-interop|toast-message|calendars|swipe-gestures|reanimated|worklets))[\\/]/;

const compressed = (algorithm, ending) =>
  new CompressionPlugin({
    algorithm,
    filename: `[path][base].${ending}`,
    test: /\.(js|html|wasm|svg)$/,
    minRatio: Infinity,
  });

module.exports = {
  mode: 'production',
  entry: here('index.web.js'),
  output: {
    path: here('../dist/web'),
    publicPath: '/app/',
    filename: '[name].[contenthash].js',
    assetModuleFilename: '[name].[contenthash][ext]',
    clean: true,
    // scripts/set-up.mjs tells a fresh build by its files' times.
    compareBeforeEmit: false,
  },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    alias: {'react-native$': 'react-native-web', moment: false},
  },
  module: {
    rules: [
      {test: /\.js$/, resolve: {fullySpecified: false}},
      {
        test: /\.(js|tsx?)$/,
        exclude: {and: [/node_modules/], not: [UNCOMPILED]},
        loader: 'babel-loader',
        options: {
          cacheDirectory: true,
          configFile: false,
          sourceType: 'unambiguous',
          presets: ['nativewind/babel', '@babel/preset-typescript'],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {
        test: /\.ttf$/,
        type: 'asset/resource',
        loader: here('web/font-subset-loader.cjs'),
        generator: {filename: '[name].[contenthash].woff2'},
      },
      {test: /\.(png|wasm)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new DefinePlugin({__DEV__: false, 'process.env.JEST_WORKER_ID': undefined}),
    new HtmlWebpackPlugin({
      template: here('web/index.html'),
      favicon: here('src/assets/logo.svg'),
    }),
    compressed('brotliCompress', 'br'),
    compressed('gzip', 'gz'),
  ],
  performance: false,
  stats: 'errors-warnings',
};
