import { createStore } from '@/services/store';
import * as parts from './lazy-parts';

export type LazyParts = typeof parts;

export interface LazyState {
  parts?: LazyParts;
  /** Of the last attempt to load them. */
  error?: Error;
}

/** A phone's bundle holds everything from the start. */
export const lazyState = createStore<LazyState>({ parts });

export function loadLazyParts() {}
