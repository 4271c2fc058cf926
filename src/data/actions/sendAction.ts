import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { type ApiClient, type ApiResult, unwrapResponse } from '@data/api/client';
import { queryKeys } from '@data/queries/keys';

import type { Action, ActionResult } from './types';

type AttendeeAction = Extract<Action, { attendeeId: string }>;

async function sendAttendeeAction(api: ApiClient, action: AttendeeAction): Promise<ActionResult> {
  const params = { path: { fixture_id: action.fixtureId, attendee_id: action.attendeeId } };
  switch (action.type) {
    case 'setOwnAvailability': {
      const body = { availability: action.availability };
      await unwrapResponse(api.PUT('/fixtures/{fixture_id}/availability', { params, body }));
      return null;
    }
    case 'claimPayment':
      await unwrapResponse(api.POST('/fixtures/{fixture_id}/claim', { params }));
      return null;
    case 'addGuest': {
      const body = { id: action.attendeeId, name: action.attendeeName };
      await unwrapResponse(api.POST('/fixtures/{fixture_id}/guests', { params, body }));
      return null;
    }
    case 'setAvailability': {
      const body = { availability: action.availability };
      await unwrapResponse(api.PUT('/attendees/{attendee_id}/availability', { params, body }));
      return null;
    }
    case 'setPayment': {
      const body = { payment: action.payment, amountPence: action.amountPence };
      await unwrapResponse(api.PUT('/attendees/{attendee_id}/payment', { params, body }));
      return null;
    }
    case 'removeAttendee':
      await unwrapResponse(api.DELETE('/attendees/{attendee_id}', { params }));
      return null;
    case 'remindAttendee':
      return unwrapResponse(api.POST('/attendees/{attendee_id}/remind', { params }));
  }
}

/** Makes the request for `action`. If the response is a whole resource, it is cached. */
export async function sendAction(
  api: ApiClient,
  queryClient: QueryClient,
  action: Action,
): Promise<ActionResult> {
  async function cacheResponse(queryKey: QueryKey, request: Promise<ApiResult>): Promise<null> {
    const resource = await unwrapResponse(request);
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, resource);
    return null;
  }

  switch (action.type) {
    case 'updateProfile':
      return cacheResponse(
        queryKeys.currentUser,
        api.PATCH('/me', { body: { displayName: action.displayName } }),
      );
    case 'createSquad':
      return cacheResponse(
        queryKeys.squad(action.squad.id),
        api.POST('/squads', { body: action.squad }),
      );
    case 'updateSquad':
      return cacheResponse(
        queryKeys.squad(action.squadId),
        api.PATCH('/squads/{squad_id}', {
          params: { path: { squad_id: action.squadId } },
          body: action.changes,
        }),
      );
    case 'savePaymentDetails':
      return cacheResponse(
        queryKeys.paymentDetails(action.squadId),
        api.PUT('/squads/{squad_id}/payment-details', {
          params: { path: { squad_id: action.squadId } },
          body: action.paymentDetails,
        }),
      );
    case 'createFixture':
      return cacheResponse(
        queryKeys.fixture(action.fixture.id),
        api.POST('/squads/{squad_id}/fixtures', {
          params: { path: { squad_id: action.squadId } },
          body: action.fixture,
        }),
      );
    case 'updateFixture':
      return cacheResponse(
        queryKeys.fixture(action.fixtureId),
        api.PATCH('/fixtures/{fixture_id}', {
          params: { path: { fixture_id: action.fixtureId } },
          body: action.changes,
        }),
      );
    case 'cancelFixture':
      return cacheResponse(
        queryKeys.fixture(action.fixtureId),
        api.POST('/fixtures/{fixture_id}/cancel', {
          params: { path: { fixture_id: action.fixtureId } },
        }),
      );
    case 'remindFixture':
      return unwrapResponse(
        api.POST('/fixtures/{fixture_id}/remind', {
          params: { path: { fixture_id: action.fixtureId } },
        }),
      );
    default:
      return sendAttendeeAction(api, action);
  }
}
