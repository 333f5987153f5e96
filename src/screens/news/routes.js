import NewsListScreen from './NewsListScreen';
import PostDetailScreen from './PostDetailScreen';

export const newsRoutes = {
  NewsList: {component: NewsListScreen, path: 'posts'},
  PostDetail: {component: PostDetailScreen, path: 'posts/:postId/view'},
};
