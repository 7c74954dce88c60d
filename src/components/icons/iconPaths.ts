function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const RING = createCirclePath(12, 12, 9);
const TRAY = 'M4 15v3a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-3';
const FRAME = 'M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2z';

/** Stroked paths on a 24 × 24 grid. */
export const ICON_PATHS = {
  alert: `${RING}M12 7.5v5.5M12 16.4v.1`,
  archive: 'M3.5 4.5h17v4h-17zM5.5 8.5v11h13v-11M10 12.5h4',
  backspace: 'M9 5.5h11.5v13H9L3 12zM11.5 9.5l5 5M16.5 9.5l-5 5',
  barChart: 'M6 20v-8M12 20V4M18 20V9',
  bell: 'M4.5 17h15L18 14v-4a6 6 0 0 0-12 0v4zM10 20.5h4',
  calendar: 'M4 6h16v14H4zM4 10.5h16M8.5 3.5V7M15.5 3.5V7',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M6 9.5l6 6 6-6',
  chevronLeft: 'M14.5 6l-6 6 6 6',
  chevronRight: 'M9.5 6l6 6-6 6',
  clock: `${RING}M12 7.5V12l3 2`,
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  dashboard: 'M4 4h6.5v8.5H4zM14 4h6v4.5h-6zM14 12h6v8h-6zM4 16h6.5v4H4z',
  document: 'M5.5 3.5H14L18.5 8v12.5h-13zM9 12.5h6M9 16.5h6',
  download: `${TRAY}M12 4v11M7.5 10.5L12 15l4.5-4.5`,
  dragHandle: 'M5 9h14M5 15h14',
  edit: 'M4 20l1-4.5L16 4.5 19.5 8l-11 11z',
  group: 'M3.5 5.5h6l2 2.5h9v11h-17z',
  hash: 'M5 9h15M4 15h15M10.5 4L8 20M16 4l-2.5 16',
  info: `${RING}M12 11v5.5M12 7.5v.1`,
  insight: 'M11 4l2 6 6 2-6 2-2 6-2-6-6-2 6-2zM19 3.5v3M17.5 5h3',
  lineChart: 'M4 4v16h16M8 15l3.5-4.5 3 2.5L19 7',
  list: 'M9 6.5h11M9 12h11M9 17.5h11M4.5 6.5h.1M4.5 12h.1M4.5 17.5h.1',
  lock: 'M5.5 11h13v9h-13zM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11',
  minus: 'M5 12h14',
  pause: 'M9 6v12M15 6v12',
  phone: 'M8.5 3h7a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 17.5h2',
  pieChart: `${RING}M12 3v9l7 5.5`,
  plus: 'M12 5v14M5 12h14',
  plusCircle: `${RING}M12 8v8M8 12h8`,
  prohibited: `${RING}M5.7 5.7l12.6 12.6`,
  restore: 'M4.5 12a7.5 7.5 0 1 0 2.4-5.5L4.5 9M4.5 4.5V9H9',
  search: `${createCirclePath(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  share: `${TRAY}M12 15V4M7.5 8.5L12 4l4.5 4.5`,
  shield: 'M12 3l7.5 3v6c0 4.5-3.2 7.5-7.5 9-4.3-1.5-7.5-4.5-7.5-9V6zM9 12l2.2 2.2L15 10',
  sliders: 'M4 7.5h16M4 16.5h16M15.5 4.5v6M8.5 13.5v6',
  star: 'M12 3.5l2.6 5.5 6 .8-4.4 4.2 1.1 6-5.3-2.9L6.7 20l1.1-6-4.4-4.2 6-.8z',
  table: `${FRAME}M4 9.5h16M4 14.5h16M10 4v16`,
  tag: 'M4 4h8l8.5 8.5-8 8L4 12zM8.5 8.5h.1',
  target: `${RING}${createCirclePath(12, 12, 4.5)}M12 12h.1`,
  trash: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l.8 13h9.4l.8-13M10.2 11v5M13.8 11v5',
  user: `${createCirclePath(12, 8, 4)}M4.5 20.5a7.5 6 0 0 1 15 0`,
  widget: `${FRAME}M8 9h3M8 15.5l3-2.5 2 1.5 3-3`,
};

export type IconName = keyof typeof ICON_PATHS;
