import { App } from '../App';
import { mountApp } from '../src/browser/mountApp';
import { createBrowserServices } from '../src/browser/services';

mountApp(<App services={createBrowserServices()} />);
