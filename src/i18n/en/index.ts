export { common } from './common';
export { errors } from './errors';
export { profileFields } from './profileFields';
export { scoring } from './scoring';
export { shell } from './shell';
export { signIn } from './signIn';
export { sync } from './sync';
