import { Text } from 'react-native';

import { screen } from '@testing-library/react-native';

import { QueryContent } from '@/components/states/QueryContent';

import {
  pressButtonAndWait,
  renderComponent,
} from '../support/app/renderComponent';

const renderQuery = query =>
  renderComponent(
    <QueryContent
      query={{ isError: false, refetch: jest.fn(), ...query }}
      recordName="show"
    >
      {title => <Text>{title}</Text>}
    </QueryContent>,
  );

it('shows a skeleton until there is data', () => {
  renderQuery({ data: undefined });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says that a null record no longer exists', () => {
  renderQuery({ data: null });

  expect(screen.getByText('This show no longer exists')).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const refetch = jest.fn();
  renderQuery({ data: undefined, isError: true, refetch });

  await pressButtonAndWait('Try again');

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps the content when a refetch fails', () => {
  renderQuery({ data: 'Winter tour', isError: true });

  expect(screen.getByText('Winter tour')).toBeOnTheScreen();
});
