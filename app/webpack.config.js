const path = require('node:path');
const RefreshPlugin = require('@pmmmwh/react-refresh-webpack-plugin');
const CompressionPlugin = require('compression-webpack-plugin');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');
const {InjectManifest} = require('workbox-webpack-plugin');
const palette = require('./src/constants/palette.json');
const manifestPlugin = require('./web/manifest-plugin.cjs');

// `npm run dev` sets it.
const dev = process.env.NODE_ENV === 'development';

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

/** A page that also loads the named chunk, side by side with the first script. */
const page = (filename, chunk) =>
  new HtmlWebpackPlugin({
    filename,
    template: here('web/index.html'),
    favicon: here('src/assets/logo.svg'),
    templateParameters: ({namedChunkGroups}) => ({
      ...palette,
      scripts: chunk
        ? namedChunkGroups
            .get(chunk)
            .getFiles()
            .filter(file => file.endsWith('.js'))
        : [],
    }),
  });

const forRelease = () => [
  // The service worker opens this one, since only signed-in people install it.
  page('installed.html', 'account'),
  new InjectManifest({
    swSrc: here('web/service-worker.ts'),
    swDest: 'service-worker.js',
    exclude: [/\.(br|gz|map|txt)$/],
    dontCacheBustURLsMatching: /\.[0-9a-f]{20}\./,
    // Nothing may be left out for its size.
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  }),
  compressed('brotliCompress', 'br'),
  compressed('gzip', 'gz'),
];

module.exports = {
  mode: dev ? 'development' : 'production',
  context: __dirname,
  cache: dev && {type: 'filesystem', buildDependencies: {config: [__filename]}},
  devtool: dev && 'eval-cheap-module-source-map',
  entry: here('index.web.js'),
  output: {
    path: here('../dist/web'),
    publicPath: '/app/',
    filename: dev ? '[name].js' : '[name].[contenthash].js',
    assetModuleFilename: '[name].[contenthash][ext]',
    clean: true,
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
          plugins: dev ? ['react-refresh/babel'] : [],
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
    new DefinePlugin({__DEV__: dev, 'process.env.JEST_WORKER_ID': undefined}),
    page('index.html'),
    manifestPlugin,
    ...(dev ? [new RefreshPlugin({overlay: false})] : forRelease()),
  ],
  devServer: {
    host: '127.0.0.1',
    static: false,
    compress: false,
    proxy: [
      {
        context: url => !url.startsWith('/app/'),
        target: process.env.CLUB_SERVER,
      },
    ],
  },
  performance: false,
  stats: 'errors-warnings',
};
