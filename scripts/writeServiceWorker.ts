// Adds the service worker that makes a web build work offline. Takes the build's folder.
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);

void generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,wasm,ttf,png,svg,ico,webmanifest}'],
  // The default leaves out node_modules, which is in the path of the exported fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16_000_000,
  swDest: `${folder}/sw.js`,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
