export { CorrectEventScreen } from './corrections/CorrectEventScreen';
export { CorrectTagsScreen } from './corrections/CorrectTagsScreen';
export { SplitStoryScreen } from './corrections/SplitStoryScreen';
export { EditSourceScreen, NewSourceScreen } from './SourceForm';
export { SourceScreen } from './SourceScreen';
export { SourcesScreen } from './SourcesScreen';
export { SourcesTool } from './SourcesTool';
