const fs = require('node:fs');
const path = require('node:path');

// Does for Jest what NativeWind's Metro plugin does for a phone build.
module.exports = async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const app = path.dirname(__dirname);
  const tailwind = require('../tailwind.config');
  const content = tailwind.content.map((glob) => path.join(app, glob));
  const { css } = await require('postcss')([
    require('tailwindcss')({ ...tailwind, content }),
  ]).process(fs.readFileSync(path.join(app, 'global.css')), {
    from: undefined,
  });
  const styles =
    require('react-native-css-interop/dist/css-to-rn').cssToReactNativeRuntime(
      css,
      {
        ...require('nativewind/dist/metro/common')
          .cssToReactNativeRuntimeOptions,
        inlineRem: 16,
      },
    );
  fs.mkdirSync(path.join(app, 'dist'), { recursive: true });
  fs.writeFileSync(
    path.join(app, 'dist/native-styles.json'),
    JSON.stringify(styles),
  );
};
