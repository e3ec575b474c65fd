export { recordActivity, useActivityStore } from './activity';
export { defineAction, defineControl, useControlStore, type Control } from './registry';
