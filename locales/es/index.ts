import common from './common.json';
import connect from './connect.json';
import editor from './editor.json';
import errors from './errors.json';
import home from './home.json';
import media from './media.json';
import programs from './programs.json';
import schedule from './schedule.json';
import settings from './settings.json';
import uploads from './uploads.json';

export const es = { common, connect, editor, errors, home, media, programs, schedule, settings, uploads };
