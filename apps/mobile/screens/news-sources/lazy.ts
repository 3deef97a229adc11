export { EditSourceScreen, NewSourceScreen } from './SourceForm';
export { SourceScreen } from './SourceScreen';
export { SourcesScreen } from './SourcesScreen';
export { SourcesTool } from './SourcesTool';
