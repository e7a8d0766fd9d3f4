const { join } = require('node:path');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const { DefinePlugin } = require('webpack');
const { InjectManifest } = require('workbox-webpack-plugin');
const precompress = require('./scripts/web/precompress');

const at = path => join(__dirname, path);

/** Published as TypeScript or JSX, or with worklets that Babel must prepare. */
const UNCOMPILED =
  /node_modules[\\/](expo|@gorhom|react-native-(reanimated|worklets|gesture-handler))/;

module.exports = (
  {
    entry = './index.web.js',
    serviceWorker = './src/services/device/browser/serviceWorker/index.ts',
  },
  { mode },
) => {
  const isRelease = mode === 'production';
  return {
    mode,
    context: __dirname,
    entry,
    output: {
      path: at('dist/web'),
      publicPath: '/',
      filename: 'assets/[name].[contenthash].js',
      assetModuleFilename: 'assets/[name].[contenthash][ext]',
      clean: true,
    },
    // The default wraps modules in `eval`, which the content policy forbids.
    devtool: !isRelease && 'cheap-module-source-map',
    cache: {
      type: 'filesystem',
      buildDependencies: { config: [at('webpack.config.js')] },
    },
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    },
    module: {
      rules: [
        { test: /\.m?js$/, resolve: { fullySpecified: false } },
        {
          // These call `require` inside ES modules.
          test: /react-native-(reanimated|worklets)[\\/].*\.js$/,
          type: 'javascript/auto',
        },
        {
          test: /\.(js|tsx?)$/,
          include: [{ not: /node_modules/ }, UNCOMPILED],
          loader: 'babel-loader',
          options: {
            configFile: false,
            envName: mode,
            caller: { platform: 'web', isDev: !isRelease },
            presets: [['babel-preset-expo', { transformImportMeta: false }]],
          },
        },
        { test: /\.(png|ttf)$/, type: 'asset/resource' },
        isRelease && {
          test: /MaterialDesignIcons\.(json|ttf)$/,
          loader: at('scripts/web/iconSubsetLoader.js'),
          options: { source: at('src') },
        },
        // Would add a second, unused copy of SQLite.
        { test: /sqlite3-worker1-promiser\.mjs$/, sideEffects: false },
      ],
    },
    plugins: [
      new DefinePlugin({
        __DEV__: !isRelease,
        'process.env.EXPO_OS': '"web"',
        'process.env.JEST_WORKER_ID': 'undefined',
      }),
      new HtmlPlugin({ template: 'public/index.html' }),
      new CopyPlugin({
        patterns: [{ from: 'public', filter: file => !file.endsWith('.html') }],
      }),
      new InjectManifest({
        swSrc: serviceWorker,
        swDest: 'service-worker.js',
        // A file that was left out would break the app offline.
        maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
      }),
      isRelease && precompress,
    ],
    optimization: {
      // Each further file costs a start another trip through the service worker.
      splitChunks: false,
      minimizer: [
        new MinimizerPlugin({ minify: MinimizerPlugin.esbuildMinify }),
      ],
    },
    // What counts is the compressed first load, which a test holds to its budget.
    performance: false,
    stats: 'minimal',
  };
};
