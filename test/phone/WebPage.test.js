import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebPage } from '../../device/WebPage';

const mockWebViews = [];

jest.mock('react-native-webview', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class WebView extends Component {
    postMessage = jest.fn();
    componentDidMount() {
      mockWebViews.push(this);
    }
    render() {
      return <View testID="webView" {...this.props} />;
    }
  }
  return { WebView };
});

const fireWebViewEvent = (eventName, event) =>
  fireEvent(screen.getByTestId('webView'), eventName, event);

const renderPage = (props) => render(<WebPage html="<p>Report</p>" isInteractive {...props} />);

beforeEach(() => {
  mockWebViews.length = 0;
});

test('puts the content security policy before the document', () => {
  renderPage();
  expect(mockWebViews[0].props.source.html).toMatch(/default-src 'none'.*<p>Report<\/p>$/s);
});

test('serialises messages to the page', () => {
  const ref = createRef();
  renderPage({ ref });
  ref.current.postMessage({ pageIndex: 1 });
  expect(mockWebViews[0].postMessage).toHaveBeenCalledWith('{"pageIndex":1}');
});

test('parses messages from the page', () => {
  const onMessage = jest.fn();
  renderPage({ onMessage });
  fireWebViewEvent('message', { nativeEvent: { data: '{"result":2}' } });
  expect(onMessage).toHaveBeenCalledWith({ result: 2 });
});

test.each([
  ['about:blank', true],
  ['https://site.example/', false],
  ['tel:112', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  renderPage();
  expect(fireWebViewEvent('shouldStartLoadWithRequest', { url })).toBe(isAllowed);
});

describe.each(['renderProcessGone', 'contentProcessDidTerminate'])('on %s', (eventName) => {
  test('replaces the WebView', () => {
    renderPage();
    fireWebViewEvent(eventName);
    expect(mockWebViews).toHaveLength(2);
  });

  test('calls onTerminate', () => {
    const onTerminate = jest.fn();
    renderPage({ onTerminate });
    fireWebViewEvent(eventName);
    expect(onTerminate).toHaveBeenCalledTimes(1);
  });
});
