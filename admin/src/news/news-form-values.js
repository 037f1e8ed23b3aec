const EMPTY_CLOSURE = { line: [], startsAt: null, endsAt: null };

export const DEFAULT_VALUES = {
  title: '',
  body: '',
  type: 'news',
  topics: [],
  isDraft: true,
  isPinned: false,
  isPushRequested: false,
  roadClosure: EMPTY_CLOSURE,
};

export const toFormValues = (item) => ({ ...item, roadClosure: item.roadClosure ?? EMPTY_CLOSURE });

/** Fields that the chosen type hides keep their values in the form, but are not saved. */
export function toPayload({ roadClosure, ...values }) {
  const hasClosure =
    values.type === 'road_closure' && Object.values(roadClosure).some((value) => value?.length > 0);
  return {
    ...values,
    publishedAt: values.publishedAt || null,
    isPinned: values.type === 'announcement' && values.isPinned,
    roadClosure: hasClosure ? roadClosure : null,
  };
}
