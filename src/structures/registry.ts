// One line for each structure. Its export name is its kind, in links, storage keys and messages.
export { array } from './array';
export { bst } from './bst';
export { graph } from './graph';
export { hashTable } from './hashTable';
export { heap } from './heap';
export { linkedList } from './linkedList';
export { queue } from './queue';
export { stack } from './stack';
