// What the tests of groups, hours and attendance ask again and again.
import {clubDate, clubTime} from '@boxing-club/contract/club-time';
import type {SentOf} from '@boxing-club/contract/endpoints';
import type {Arrangements} from './arrange';
import {about} from './client';
import type {TestBranch, TestCoach, TestUser} from './users';

type Thing = {id: string};

export const join = (member: TestUser, group: Thing) =>
  member.attempt('POST /groups/:id/join', about(group));

export const editGroup = (
  branch: TestBranch,
  group: Thing,
  body: SentOf<'PATCH /groups/:id', 'body'>,
) => branch.admin.attempt('PATCH /groups/:id', {...about(group), body});

/** Oldest first. */
export const noticeTitles = async (member: TestUser): Promise<string[]> =>
  (await member.call('GET /me/notifications')).items
    .filter(notice => notice.type === 'info')
    .map(notice => notice.title)
    .reverse();

export function timetableOf(club: Arrangements) {
  const week = [1, 2, 3, 4, 5, 6, 7];
  /** `3 17:00` for Wednesday at five. */
  const inWeek = (spans: Array<{startsAt: string}>): string[] =>
    week.flatMap(day =>
      spans
        .map(span => Date.parse(span.startsAt))
        .filter(moment => clubDate(moment) === club.date(day))
        .map(moment => `${day} ${clubTime(moment)}`),
    );

  return {
    inWeek,

    async branchWithCoach(fields?: Parameters<Arrangements['branch']>[0]) {
      const branch = await club.branch(fields);
      return {branch, coach: await club.coach(branch)};
    },

    async seated(
      branch: TestBranch,
      group: Thing,
      firstName = 'Әсел',
      validDays = 30,
    ) {
      const member = await club.holder(branch, {validDays}, {firstName});
      await member.call('POST /groups/:id/join', about(group));
      return member;
    },

    editBranch: async (
      branch: Thing,
      body: SentOf<'PATCH /branches/:id', 'body'>,
    ) =>
      (await club.owner()).attempt('PATCH /branches/:id', {
        ...about(branch),
        body,
      }),

    /** The member's calendar for this week. */
    async weekOf(member: TestUser): Promise<string[]> {
      const months = new Set(week.map(day => club.date(day).slice(0, 7)));
      const pages = await Promise.all(
        [...months].map(month =>
          member.call('GET /me/calendar', {query: {month}}),
        ),
      );
      return inWeek(pages.flatMap(page => page.trainings));
    },

    /** `17:00 1/2` for each of the coach's trainings on that day. */
    dayOf: async (coach: TestCoach, day: number): Promise<string[]> =>
      (
        await coach.call('GET /coach/trainings', {
          query: {date: club.date(day)},
        })
      ).map(
        ({startsAt, arrived, expected}) =>
          `${clubTime(Date.parse(startsAt))} ${arrived}/${expected}`,
      ),

    freeSlotsOf: async ({
      coachId,
      branchId,
      ...coach
    }: TestCoach): Promise<string[]> =>
      inWeek(
        await coach.call('GET /coaches/:id/free-slots', {
          params: {id: coachId},
          query: {branchId},
        }),
      ),
  };
}
