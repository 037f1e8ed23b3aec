import { randomUUID } from 'node:crypto';
import { surveyInputSchema } from '@kapualj/domain/surveys';
import { SAMPLE_EVENTS } from '../sample-data/event-list.js';
import { getEventTimes } from '../sample-data/events.js';
import { SAMPLE_TOPICS, createSampleNews } from '../sample-data/news-items/index.js';
import { createSamplePlaces } from '../sample-data/sample-places.js';
import { createSampleSurveys } from '../sample-data/sample-surveys.js';
import { createSampleValue } from '../sample-data/surveys.js';

const TOPICS = [
  { id: 'news', name: 'Hír' },
  { id: 'announcement', name: 'Közlemény' },
  { id: 'road_closure', name: 'Útlezárás' },
  { id: 'development', name: 'Fejlesztés' },
  ...SAMPLE_TOPICS,
];

const addId = (record) => ({ ...record, id: randomUUID() });

function addIdAndImage(record) {
  const id = randomUUID();
  return { imageAlt: '', ...record, id, imageUrl: `/images/${id}`, thumbnailUrl: `/images/${id}` };
}

function createNewsItem({ topics = [], ...sample }) {
  const topicNames = [sample.type, ...topics].map(
    (id) => TOPICS.find((topic) => topic.id === id).name,
  );
  return addIdAndImage({ ...sample, topics, topicNames });
}

function createEvent({ ticketTypes = [], capacity = null, ...sample }, places, clock) {
  const place = places.find(({ name }) => name === sample.venueName);
  const event = addIdAndImage({ ...sample, ...getEventTimes(clock, sample), capacity, place });
  return {
    ...event,
    placeId: place.id,
    isCancelled: false,
    ticketTypes: ticketTypes.map((ticketType) => addId({ ...ticketType, eventId: event.id })),
  };
}

function countSampleAnswers(questionId, question, responseCount) {
  const values = Array.from({ length: responseCount }, (_, index) =>
    createSampleValue(question, index),
  ).filter(Boolean);
  const choices = values.flatMap((value) => ['', value].flat().map(String));
  return [...new Set(choices)].map((choice) => ({
    questionId,
    choice,
    answerCount: choices.filter((item) => item === choice).length,
  }));
}

function createSurvey(sample) {
  const { responseCount } = sample;
  const survey = surveyInputSchema.parse(sample);
  const questions = survey.questions.map(addId);
  const totals = questions.flatMap(({ id }, index) =>
    countSampleAnswers(id, sample.questions[index], responseCount),
  );
  return addId({ ...survey, questions, responseCount, totals });
}

export function createSampleState(districtMap, clock) {
  const places = createSamplePlaces(districtMap).map((place) => addId({ ...place, photos: [] }));
  return {
    places,
    topics: TOPICS,
    news: createSampleNews(clock.now(), districtMap).map(createNewsItem),
    events: SAMPLE_EVENTS.map((sample) => createEvent(sample, places, clock)).sort(
      (first, second) => first.startsAt.localeCompare(second.startsAt),
    ),
    surveys: createSampleSurveys(clock.now()).map(createSurvey),
    orders: [],
    // A session is its account: `{user, tickets, reports, answeredSurveyIds}`.
    sessionsByToken: new Map(),
  };
}
