{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button %}
{% block styles %}
.post h1, .post h2 { margin: 24px 0 8px; font-size: 17px; }
.post h3, .post h4, .post h5, .post h6 { margin: 20px 0 8px; font-size: 15px; }
.post a { color: #24375C; }
.post ul, .post ol { padding-left: 22px; }
.post li { margin-bottom: 4px; }
.post blockquote { margin: 16px 0; padding-left: 14px; border-left: 3px solid #F2C14E; }
.post pre { white-space: pre-wrap; }
.post hr { border: 0; border-top: 1px solid #9FADC8; }
.post table { width: 100%; border-collapse: collapse; }
.post th, .post td { padding: 6px 8px 6px 0; border-bottom: 1px solid #9FADC8; text-align: left; }
{% endblock %}
{% block preheader %}{{ excerpt }}{% endblock %}
{% block content %}
{# `render_markdown` escaped the author's own HTML. Outlook sizes an image only by `width`. #}
<div class="post">
{{ body_html | safe | replace('<img ' | safe, '<img style="max-width: 100%; border-radius: 12px;" width="504" ' | safe) }}
</div>
{{ render_button("Read in the app", public_url ~ "/posts/" ~ post_id ~ "/view") }}
{% endblock %}
