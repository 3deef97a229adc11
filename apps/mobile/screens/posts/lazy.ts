export { ComposerScreen } from './composer/ComposerScreen';
export { MemberPosts, MyPostsRow } from './PostList';
export { PostScreen } from './PostScreen';
