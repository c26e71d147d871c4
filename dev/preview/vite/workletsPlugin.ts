import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Without the worklets Babel plugin, animated styles have no dependencies and never update. */
export const workletsPlugin: Plugin = {
  name: 'classmark-worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /node_modules\/(\.vite|react-native-reanimated)\// },
      code: /['"](worklet|react-native-reanimated|react-native-gesture-handler)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};
