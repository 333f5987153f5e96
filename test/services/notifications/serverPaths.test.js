import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {getStateFromPath} from '@react-navigation/native';

import {LINK_PATHS_BY_ROUTE_NAME} from '../../../src/navigation/routes';

const SERVER_DIRECTORY = join(__dirname, '../../../server/lapel');

/** Returns each literal that the server assigns to `path`, which is a notification's app link. */
function findServerPaths() {
  const paths = readdirSync(SERVER_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.py'))
    .map(fileName => readFileSync(join(SERVER_DIRECTORY, fileName), 'utf8'))
    .flatMap(source => source.match(/\bpath ?= ?f?"\/.*/g) ?? [])
    .flatMap(assignment => assignment.match(/(?<=")\/[^"]*/g));
  return [...new Set(paths)];
}

test.each(findServerPaths())('the server’s path %s opens a screen', pathTemplate => {
  const path = pathTemplate.replace(/\{.+?\}/g, 'some-id');

  expect(getStateFromPath(path, {screens: LINK_PATHS_BY_ROUTE_NAME})).toBeDefined();
});
