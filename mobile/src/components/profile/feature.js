import MemberScreen from './memberScreen';

export default { screens: [{ name: 'Member', path: 'members/:id', component: MemberScreen }] };
