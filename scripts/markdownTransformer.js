// Lets the app import a Markdown file as a string.
const { getDefaultConfig } = require('expo/metro-config');

const expoTransformer = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

module.exports = {
  ...expoTransformer,
  transform: (file) =>
    expoTransformer.transform(
      file.filename.endsWith('.md') ? { ...file, src: `export default ${JSON.stringify(file.src)};` } : file,
    ),
};
