import Article from '../../../layout/article';
import Pane from '../pane';

export default function ArticlePreview(article) {
  return (
    <Pane tabIndex={0}>
      <Article {...article} />
    </Pane>
  );
}
