{# A page that people share. It needs `page_path`, `summary` and `cover_url`, which may be none. #}
{% extends "pages/base.html" %}
{% block metadata %}
{% set description = summary.split() | join(" ") | truncate(200) %}
{% set image_url = cover_url or organization.logo_url %}
<meta name="description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ organization.name }}">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ public_url }}/{{ page_path }}">
{% if image_url %}
<meta property="og:image" content="{{ public_url }}{{ image_url }}">
{% endif %}
<meta name="twitter:card" content="{{ 'summary_large_image' if cover_url else 'summary' }}">
<link rel="canonical" href="{{ public_url }}/{{ page_path }}">
<link rel="stylesheet" href="/static/shared_content.css">
{% endblock %}
