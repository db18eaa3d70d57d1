import { Text } from 'react-native';

import { screen } from '@testing-library/react-native';

import { EditorContent } from '@/components/form/EditorContent';

import { renderComponent } from '../support/app/renderComponent';

it('does not start a form from stale data', () => {
  renderComponent(
    <EditorContent
      query={{ data: 'Winter tour', isStale: true }}
      recordName="show"
    >
      {title => <Text>{title}</Text>}
    </EditorContent>,
  );

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
