import EditorScreen from './editorScreen';
import PublicationsScreen from './publicationsScreen';

/**
 * The console section in which one `kind` (events, perks or news) is listed, previewed and edited.
 *
 * name           the list screen's; the editor's adds "Editor"
 * describe(item) gives a row's { subtitle, state }
 * Preview        shows { item }, and scrolls
 * schema, blank  the form's rules and its empty values
 * lengths        its text fields, with their limits
 * Fields         its other inputs, given { form, upload }
 * valuesOf(item) optional: the form's values, where they differ from the item
 * isFinal(item)  optional: it can no longer be edited
 */
export function publishingSection({ icon, order, ...given }) {
  const type = { ...given, editorName: `${given.name}Editor` };
  const List = () => <PublicationsScreen type={type} />;
  const Editor = ({ route }) => <EditorScreen type={type} id={route.params?.id} />;
  return {
    title: `publishing.${type.kind}.title`,
    icon,
    order,
    roles: ['staff', 'editor'],
    screens: [
      { name: type.name, path: `console/${type.kind}/:id?`, component: List },
      { name: type.editorName, path: `console/edit-${type.kind}/:id?`, component: Editor },
    ],
  };
}
