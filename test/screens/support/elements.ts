import { screen } from '@testing-library/react-native';

export const getButton = (name) => screen.getByRole('button', { name });

export const getHeading = (name) => screen.getByRole('heading', { name });

export const getRadio = (name) => screen.getByRole('radio', { name });
