import { findLostChanges } from './lostChanges';
import { EMPTY_TABLES } from './snapshot';
import { buildPlot } from '../../tests/factories';

const plot = buildPlot();

function buildTables(name: string, revision: number) {
  return { ...EMPTY_TABLES, plot: { [plot.id]: { ...plot, name, revision } } };
}

describe('a record that another phone edited after the restore', () => {
  const server = {
    tables: buildTables('Tunnel', 100),
    deletedIds: new Set<string>(),
    backupRevision: 5,
  };

  it('is listed when this phone holds an edit made after the backup', () => {
    const changes = findLostChanges(buildTables('Lower field', 6), server);

    expect(changes).toMatchObject([{ operation: 'update', record: { name: 'Lower field' } }]);
  });

  it('is not listed when this phone holds the version in the backup', () => {
    expect(findLostChanges(buildTables('Lower field', 5), server)).toEqual([]);
  });
});
