import Thread from '../layout/thread';

const postsOf = ({ text, createdAt, reply, repliedAt }) => [
  { from: 'member', text, at: createdAt },
  ...(reply ? [{ from: 'agent', text: reply, at: repliedAt }] : []),
];

/** A member's questions about one perk, each followed by its answer. */
export default function PerkThread({ questions, ...thread }) {
  return <Thread posts={questions.flatMap(postsOf)} {...thread} />;
}
