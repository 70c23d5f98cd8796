import { ScrollView } from 'react-native';
import Article from '../../../layout/article';
import Stack from '../../../layout/stack';

export default function ArticlePreview(article) {
  return (
    <ScrollView tabIndex={0}>
      <Stack padding="lg">
        <Article {...article} />
      </Stack>
    </ScrollView>
  );
}
