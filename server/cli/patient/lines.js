// How things read in the terminal.
import dayjs from 'dayjs';

const timeOf = instant => dayjs(instant).format('YYYY-MM-DD HH:mm');

export const messageLine = ({ sentAt, senderKind, senderName, text, imageUrl }) =>
  [timeOf(sentAt), `${senderKind === 'patient' ? 'You' : senderName}:`, text, imageUrl && '[image]']
    .filter(Boolean)
    .join(' ');

export const noticeLine = ({ sentAt, senderName, text }) =>
  `${timeOf(sentAt)} Notice from ${senderName}: ${text}`;

export const formLine = ({ title, dueDate, state }) =>
  `${title}, due ${dueDate}${state === 'overdue' ? ' (overdue)' : ''}`;

export const printLines = (lines, whenEmpty) => console.log(lines.join('\n') || whenEmpty);
