export { common } from './common';
export { errors } from './errors';
export { machine } from './machine';
export { meter } from './meter';
export { photo } from './photo';
export { validation } from './validation';
export { venues } from './venues';
export { visit } from './visit';
