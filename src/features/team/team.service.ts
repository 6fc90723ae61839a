import { api, type Schema } from '../../core/api';

export type Employee = Schema<'EmployeeRead'>;
export type EmployeeCreate = Schema<'EmployeeCreate'>;
export type EmployeeUpdate = Schema<'EmployeeUpdate'>;
export type SalaryGroup = Schema<'SalaryGroupRead'>;
export type SalaryGroupCreate = Schema<'SalaryGroupCreate'>;
export type SalaryGroupUpdate = Schema<'SalaryGroupUpdate'>;
export type TeamMessage = Schema<'TeamMessageRead'>;

export async function listEmployees(): Promise<Employee[]> {
  return (await api.get('/employees')).items;
}

export function createEmployee(body: EmployeeCreate): Promise<Employee> {
  return api.post('/employees', { body });
}

export function updateEmployee(employeeId: string, body: EmployeeUpdate): Promise<Employee> {
  return api.patch('/employees/{user_id}', { path: { user_id: employeeId }, body });
}

export async function listSalaryGroups(): Promise<SalaryGroup[]> {
  return (await api.get('/salary-groups')).items;
}

export function createSalaryGroup(body: SalaryGroupCreate): Promise<SalaryGroup> {
  return api.post('/salary-groups', { body });
}

export function updateSalaryGroup(groupId: string, body: SalaryGroupUpdate): Promise<SalaryGroup> {
  return api.patch('/salary-groups/{group_id}', { path: { group_id: groupId }, body });
}

export function listMessages(cursor?: string): Promise<Schema<'Page_TeamMessageRead_'>> {
  return api.get('/messages', { query: { cursor } });
}

export function sendMessage(body: Schema<'TeamMessageCreate'>): Promise<TeamMessage> {
  return api.post('/messages', { body });
}
