import { screen, waitFor } from '@testing-library/react-native';

import { REGION_GROUP } from '../../../../tests/communityFactories';
import { buildPage } from '../../../../tests/FakeApi';
import { renderCommunity } from '../../../../tests/renderCommunity';
import { setDeviceRegion } from '../../../../tests/setDeviceRegion';

const cropGroup = {
  ...REGION_GROUP,
  id: 'courgette-group',
  kind: 'crop',
  key: 'courgette',
  name: 'Courgette growers',
};

async function openGroups() {
  const app = await renderCommunity([], {
    configureApi(api) {
      api.setResponse('GET /groups', buildPage([cropGroup]));
      api.setResponse('GET /groups/suggestions', buildPage([]));
      api.setResponse(`GET /groups/${cropGroup.id}`, cropGroup);
    },
  });
  await app.pressControl('Groups', 'radio');
  const listParams = () => app.api.getRequests('GET /groups').map(({ params }) => params);
  return { ...app, listParams };
}

it.each([
  ['Regions', 'region'],
  ['Crops', 'crop'],
  ['Skill level', 'skill'],
])('browses groups by "%s"', async (label, kind) => {
  const { listParams, pressControl } = await openGroups();

  await pressControl(label, 'radio');

  await waitFor(() => expect(listParams()).toContainEqual(expect.objectContaining({ kind })));
});

it('leaves a group from its page', async () => {
  const { api, pressControl } = await openGroups();
  api.setResponse(`DELETE /groups/${cropGroup.id}/membership`, { ...cropGroup, isMember: false });

  await pressControl(/^Courgette growers/);
  await pressControl('Leave group');

  expect(await screen.findByText('You left Courgette growers')).toBeOnTheScreen();
});

describe('on an en-US device', () => {
  setDeviceRegion('US');

  it('gives a crop group its US name', async () => {
    await openGroups();

    expect(await screen.findAllByText('Zucchini growers')).not.toHaveLength(0);
    expect(screen.queryByText('Courgette growers')).toBeNull();
  });

  it('requests the groups in the order of their US names', async () => {
    const { listParams } = await openGroups();

    await waitFor(() =>
      expect(listParams()).toContainEqual(expect.objectContaining({ locale: 'en-US' })),
    );
  });
});
