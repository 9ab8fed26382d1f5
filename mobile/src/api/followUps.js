import { get, getAll, patch, post, remove, request } from './client';

const EXPORT_TIMEOUT_MS = 5 * 60000;

export const listTemplates = () => getAll('/templates');
export const getTemplate = id => get(`/templates/${id}`);
export const createTemplate = body => post('/templates', body);
export const updateTemplate = (id, changes) => patch(`/templates/${id}`, changes);
export const retireTemplate = id => remove(`/templates/${id}`);
export const stopTemplate = id => post(`/templates/${id}/stop`);
export const copyStarterForm = body => post('/templates/starter', body);
export const applyStarterUpdate = id => post(`/templates/${id}/starter-update`);
export const getReport = (id, params) => get(`/templates/${id}/report`, params);
export const exportAnswers = (id, params) =>
  request({
    url: `/templates/${id}/export`,
    params,
    responseType: 'blob',
    timeout: EXPORT_TIMEOUT_MS,
  });

export const listPlans = () => getAll('/plans');
export const getPlan = id => get(`/plans/${id}`);
export const createPlan = body => post('/plans', body);
export const updatePlan = (id, changes) => patch(`/plans/${id}`, changes);
export const retirePlan = id => remove(`/plans/${id}`);
export const stopPlan = id => post(`/plans/${id}/stop`);
export const copyStarterPlan = body => post('/plans/starter', body);
export const startPlan = body => post('/plans/start', body);
export const giveStartDate = (id, body) => post(`/awaited-dates/${id}`, body);
export const dismissStartDate = id => remove(`/awaited-dates/${id}`);
export const listEnrolmentRules = () => getAll('/enrolment-rules');
export const deleteEnrolmentRule = id => remove(`/enrolment-rules/${id}`);

export const previewSending = body => post('/assignments/preview', body);
export const listRecipients = body => post('/assignments/recipients', body);
export const sendFollowUp = body => post('/assignments', body);
export const listAssignments = params => get('/assignments', params);
export const getAssignment = id => get(`/assignments/${id}`);
/** `action` is submit, review, correct, void or calls. */
export const actOnAssignment = (id, action, body) => post(`/assignments/${id}/${action}`, body);
/** `action` is reschedule, skip, stop or remind. */
export const actOnSelection = (action, body) => post(`/assignments/${action}`, body);
export const getTrends = patientId => get(`/patients/${patientId}/trends`);

export const listWorklist = params => get('/worklist', params);
export const countWorklist = () => get('/worklist/counts');
