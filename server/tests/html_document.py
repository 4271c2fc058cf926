"""Parses a page or an email, so that tests assert on its text and attributes."""

from html.parser import HTMLParser


class HtmlDocument(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.words = []
        self.elements = []
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.elements.append((tag, dict(attrs)))

    def handle_data(self, data):
        self.words += data.split()

    @property
    def text(self):
        return " ".join(self.words)

    def list_attributes(self, tag, attribute, /, **filters):
        """Return `attribute` of each `tag` element that has it and matches `filters`."""
        return [
            attributes[attribute]
            for element_tag, attributes in self.elements
            if element_tag == tag
            and attribute in attributes
            and filters.items() <= attributes.items()
        ]

    def list_link_urls(self):
        return self.list_attributes("a", "href")

    def get_open_graph_value(self, name):
        [value] = self.list_attributes("meta", "content", property=f"og:{name}")
        return value
