import SiteList from './SiteList';

export default function SitesScreen() {
  return <SiteList />;
}
