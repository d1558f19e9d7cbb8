/** An XMLHttpRequest that gets only the answers that a test gives it. */
export class HeldRequest {
  static LOADING = 3;
  static DONE = 4;
  static sent: HeldRequest[] = [];

  headers = {};
  status = 0;
  readyState = 0;
  responseText = '';
  onreadystatechange;
  onerror;
  open = jest.fn();
  abort = jest.fn();
  setRequestHeader = (name, value) => (this.headers[name] = value);
  send = () => HeldRequest.sent.push(this);

  receive(text, status = 200, readyState = HeldRequest.LOADING) {
    Object.assign(this, { status, readyState, responseText: this.responseText + text });
    this.onreadystatechange();
  }
}
