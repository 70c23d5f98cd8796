import NewsItemScreen from './newsItemScreen';
import NewsScreen from './newsScreen';

export default {
  screens: [
    { name: 'News', path: 'news', component: NewsScreen },
    { name: 'NewsItem', path: 'news/:id', component: NewsItemScreen },
  ],
};
