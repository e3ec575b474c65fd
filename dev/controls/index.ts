export { recordActivity, useActivityStore } from './activity';
export { defineAction, defineControl, useControlStore } from './registry';
