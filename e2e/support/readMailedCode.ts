import axios from 'axios';

import { API_URL } from './environment';

export async function readMailedCode(email: string): Promise<string> {
  const response = await axios.get(`${API_URL}/dev/outbox`, { params: { email } });
  return response.data[0].code;
}
