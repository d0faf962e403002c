import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {Linking} from 'react-native';
import {callClub, onServer} from '../services/api';
import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useDoorCode = (id: string): Read<'GET /codes/:id'> =>
  useRead('GET /codes/:id', {id}, {gcTime: 0});

export const useRotateCode = (id: string): Write<'POST /codes/:id/rotate'> =>
  useWrite('POST /codes/:id/rotate', () => readKey('GET /codes/:id', {id}));

/** Asks for a new link: the last may have died of age, or by another admin's rotation. */
export const usePrintPoster = (
  id: string,
): UseMutationResult<void, Error, void> =>
  useMutation({
    mutationFn: async () => {
      const {posterUrl} = await callClub('GET /codes/:id', {id});
      await Linking.openURL(onServer(posterUrl));
    },
  });
